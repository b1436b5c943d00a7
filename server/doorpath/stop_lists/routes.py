from doorpath.routing import create_blueprint

blueprint = create_blueprint("stop_lists", __name__)
