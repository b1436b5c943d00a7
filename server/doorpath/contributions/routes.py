from doorpath.routing import create_blueprint

blueprint = create_blueprint("contributions", __name__)
